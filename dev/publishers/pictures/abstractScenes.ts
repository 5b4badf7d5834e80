import { type Between, disc, glow, HEIGHT, line, rect, repeat, shape, sky, WIDTH } from './shapes';

export function circuit(between: Between): string {
  const traces = repeat(4, (side) => {
    const fan = repeat(7, (pin) => {
      const [y, bend, run] = [262 + pin * 25, (pin - 3) * 32, between(40, 300)];
      const end = 760 + Math.abs(bend) + run;
      return (
        line(`M710 ${y}h50l${Math.abs(bend)} ${bend}H${end}`, '#3fd9c4', 4, 0.6) + disc(end, y + bend, 8, '#a5fff0')
      );
    });
    return `<g transform="rotate(${side * 90} 600 337)">${fan}</g>`;
  });
  return [
    sky('#06202e', '#0b3d4a'),
    glow(600, 337, 100, '#3fd9c4'),
    traces,
    rect(490, 227, 220, 220, '#071821'),
    line('M490 227h220v220h-220Z', '#3fd9c4', 5),
    repeat(16, (i) => rect(524 + (i % 4) * 40, 261 + Math.floor(i / 4) * 40, 32, 32, '#3fd9c4', between(0.15, 0.9))),
  ].join('');
}

export function chart(between: Between): string {
  const heights = Array.from({ length: 19 }, (_, i) => 480 - i * 17 + between(-48, 48));
  const path = `M${heights.map((y, i) => `${i * 60} ${y}`).join('L')}`;
  return [
    sky('#0d1838', '#1b3266'),
    repeat(6, (i) => line(`M0 ${90 + i * 100}H${WIDTH}`, '#fff', 1.5, 0.1)),
    repeat(30, (i) => rect(i * 40 + 8, between(540, 640), 24, HEIGHT, '#6f9bff', 0.35)),
    shape(`${path}V${HEIGHT}H0Z`, '#ffc857', 0.1),
    line(path, '#ffc857', 7),
    glow(1080, heights.at(-1) ?? 0, 14, '#ffe2a0'),
  ].join('');
}
