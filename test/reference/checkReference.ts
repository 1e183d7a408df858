import "./trajectories";
import "./boxBc";
import "./projectiles";
import "./chronograph";
import "./garminFit";
import "./corrections";
import "./groups";
import "./intervals";
