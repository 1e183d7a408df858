// One host element replaces each icon, whose SVG would take much of the time of a render.
export default "LucideIcon";
