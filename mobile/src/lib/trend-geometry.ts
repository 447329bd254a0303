interface Point {
  x: number;
  y: number;
}

interface TrendGeometry {
  linePath: string;
  areaPath: string;
  /** The last value, and each value that has no neighbour to draw a line to. */
  dots: Point[];
}

/**
 * Plots `values` in a box whose bottom edge is 0 and whose top edge is the greatest value. A null
 * leaves a gap, because drawing it as 0 would report a result that did not occur.
 */
export function createTrendGeometry(
  values: readonly (number | null)[],
  width: number,
  height: number,
): TrendGeometry {
  const maxValue = Math.max(0, ...values.map((value) => value ?? 0)) || 1;
  const stepWidth = width / Math.max(1, values.length - 1);
  const points = values.map((value, index) =>
    value === null ? null : { x: index * stepWidth, y: height * (1 - value / maxValue) },
  );

  const geometry: TrendGeometry = { linePath: "", areaPath: "", dots: [] };
  for (const [index, point] of points.entries()) {
    if (!point) continue;
    const { x, y } = point;
    const isSegmentStart = !points[index - 1];
    const isSegmentEnd = !points[index + 1];
    const isIsolated = isSegmentStart && isSegmentEnd;
    if (isIsolated || index === points.length - 1) geometry.dots.push(point);
    if (isIsolated) continue;
    geometry.linePath += `${isSegmentStart ? "M" : "L"}${x},${y}`;
    if (isSegmentStart) geometry.areaPath += `M${x},${height}`;
    geometry.areaPath += `L${x},${y}`;
    if (isSegmentEnd) geometry.areaPath += `V${height}Z`;
  }
  return geometry;
}
