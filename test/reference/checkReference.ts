import "./trajectories";
import "./chronograph";
import "./corrections";
import "./groups";
import "./intervals";
