import "./trajectories";
