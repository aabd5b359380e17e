export function clamp<Value extends number | string>(value: Value, min: Value, max: Value): Value {
  if (value < min) return min;
  return value > max ? max : value;
}
