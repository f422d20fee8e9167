export function appendToGroup<Value>(
  groups: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function groupByKey<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) appendToGroup(groups, getKey(value), value);
  return groups;
}
