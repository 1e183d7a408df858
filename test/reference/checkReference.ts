import "./trajectories";
import "./boxBc";
import "./projectiles";
import "./chronograph";
import "./corrections";
import "./groups";
import "./intervals";
