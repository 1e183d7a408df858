// Hermes silently builds an empty typed array from an iterator or a Set, so d3-array's `median` and
// `quantile` return `undefined` on a phone. This makes such a call fail under Node too.
const TypedArray = Object.getPrototypeOf(Float64Array);
const { from } = TypedArray;

TypedArray.from = function (source, ...otherArguments) {
  if (source.length === undefined) {
    throw new TypeError(`${this.name}.from needs a source with a length on Hermes`);
  }
  return from.call(this, source, ...otherArguments);
};
