/** An icon is hidden from every query, and its SVG takes a fifth of the time of a render. */
const EmptyIcon = () => null;

export default EmptyIcon;
