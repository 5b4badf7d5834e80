export const WIDTH = 1200;
export const HEIGHT = 675;

/** Gives a number from `min` up to `max`. The same picture always gets the same run of numbers. */
export type Between = (min: number, max: number) => number;

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function rect(x: number, y: number, width: number, height: number, fill: string, opacity = 1): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" opacity="${opacity}"/>`;
}

export function disc(x: number, y: number, radius: number, fill: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" opacity="${opacity}"/>`;
}

export function shape(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" opacity="${opacity}"/>`;
}

export function line(path: string, stroke: string, width: number, opacity = 1): string {
  const style = `fill="none" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"`;
  return `<path d="${path}" stroke="${stroke}" stroke-width="${width}" ${style}/>`;
}

export function sky(...colours: string[]): string {
  const stops = colours.map(
    (colour, i) => `<stop offset="${(0.8 * i) / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>${rect(0, 0, WIDTH, HEIGHT, 'url(#sky)')}`;
}

export function glow(x: number, y: number, radius: number, colour: string): string {
  return repeat(4, (ring) => disc(x, y, radius * (1.4 + ring * 0.6), colour, 0.07)) + disc(x, y, radius, colour);
}

/** Rolling land or water, filled down to the bottom edge. */
export function ridge(between: Between, y: number, swell: number, fill: string, step = 300): string {
  const curves = repeat(WIDTH / step, (i) => {
    const height = y + (i % 2 ? 1 : -1) * between(swell / 4, swell);
    return `S${(i + 0.5) * step} ${height} ${(i + 1) * step} ${height}`;
  });
  return shape(`M0 ${y}${curves}V${HEIGHT}H0Z`, fill);
}

export function stars(between: Between, count: number, lowest = HEIGHT): string {
  return repeat(count, () => disc(between(0, WIDTH), between(0, lowest), between(0.8, 2.4), '#fff', between(0.3, 1)));
}

export function ripples(between: Between, top: number, colour: string): string {
  return repeat(36, () =>
    line(`M${between(0, WIDTH)} ${between(top, HEIGHT)}h${between(20, 110)}`, colour, 3, between(0.1, 0.4)),
  );
}
