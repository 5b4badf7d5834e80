import {
  type Between,
  disc,
  glow,
  HEIGHT,
  line,
  rect,
  repeat,
  ridge,
  ripples,
  shape,
  sky,
  stars,
  WIDTH,
} from './shapes';

export function hills(between: Between): string {
  const tree = (x: number, y: number): string =>
    line(`M${x} ${y}v60`, '#143528', 8) + disc(x, y, between(24, 40), '#17483a');
  return [
    sky('#5aa6d6', '#cfe9e4', '#fff0c4'),
    glow(between(200, 1000), 190, 52, '#fffbe3'),
    ridge(between, 330, 60, '#9cc7b4'),
    ridge(between, 420, 50, '#6bb083', 400),
    ridge(between, 510, 45, '#3f9062'),
    ridge(between, 600, 30, '#246b4c', 600),
    repeat(7, () => tree(between(40, 1160), between(520, 600))),
  ].join('');
}

export function balloons(between: Between): string {
  const fleet = ['#7d6bd6', '#2fa7a0', '#f2b134', '#3f7fd6', '#e8505b'].map((colour, i) => {
    const place = `translate(${140 + ((i * 3) % 5) * 230} ${between(150, 330)}) scale(${0.5 + i * 0.24})`;
    const envelope = shape('M-18 100C-130 0 -80 -95 0 -95S130 0 18 100Z', colour);
    const stripe = shape('M-6 100C-50 0 -30 -95 0 -95S50 0 6 100Z', '#fff6e5');
    return `<g transform="${place}">${envelope}${stripe}${line('M-16 100l6 22M16 100l-6 22', '#4a3328', 2)}${rect(-12, 120, 24, 18, '#6b4630')}</g>`;
  });
  return [
    sky('#6d9be0', '#f8c9c0', '#ffe6ad'),
    ridge(between, 560, 35, '#7fa58f'),
    ridge(between, 625, 25, '#3f7560', 400),
    ...fleet,
  ].join('');
}

export function storm(between: Between): string {
  const clouds = (y: number, fill: string): string =>
    repeat(11, (i) => disc(i * 120, y + between(-30, 30), between(85, 130), fill));
  const bolt = `M${between(380, 860)} 200l-60 140h56l-70 190`;
  return [
    sky('#1a2238', '#5c7396'),
    ridge(between, 530, 40, '#27384f'),
    line(bolt, '#ffe9a0', 34, 0.16),
    line(bolt, '#fff4c9', 9),
    repeat(130, () =>
      line(`M${between(0, WIDTH + 40)} ${between(180, HEIGHT)}l-14 40`, '#cfe2ff', 2, between(0.15, 0.5)),
    ),
    clouds(130, '#3a4866'),
    clouds(30, '#232d47'),
    ridge(between, 615, 25, '#141f30', 400),
  ].join('');
}

export function coast(between: Between): string {
  const turbines = repeat(5, (i) => {
    const [x, size, turn] = [140 + i * 230, between(70, 125), between(0, 120)];
    const hub = 450 - size * 2;
    const blades = repeat(
      3,
      (b) =>
        `<g transform="rotate(${turn + b * 120} ${x} ${hub})">${shape(`M${x - 6} ${hub}l6 ${-size} 8 ${size}Z`, '#fff')}</g>`,
    );
    return line(`M${x} 460V${hub}`, '#eef4f8', 7) + blades + disc(x, hub, 8, '#fff');
  });
  return [
    sky('#2c5f9e', '#8fbcd9', '#ffd9a8'),
    glow(between(200, 1000), 400, 50, '#fff1cf'),
    turbines,
    rect(0, 445, WIDTH, HEIGHT, '#2b7aa1'),
    ripples(between, 455, '#fff'),
    ridge(between, 560, 18, '#1d6089', 100),
    ridge(between, 625, 22, '#12466b', 150),
  ].join('');
}

export function space(between: Between): string {
  const [x, y] = [between(650, 900), between(320, 400)];
  const surface =
    '<radialGradient id="planet" cx=".25" cy=".25" r=".85"><stop stop-color="#a8ecf0"/><stop offset=".5" stop-color="#3a7bd0"/><stop offset="1" stop-color="#111546"/></radialGradient>';
  return [
    sky('#05061a', '#231a55'),
    stars(between, 180),
    glow(between(120, 300), between(110, 200), 42, '#ffc48a'),
    surface,
    disc(x, y, 236, '#7fd6ff', 0.12),
    disc(x, y, 220, 'url(#planet)'),
    disc(x - 350, y + 150, 30, '#b9b4d6'),
  ].join('');
}
