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

const HOUSE_PAINTS = ['#f2705f', '#f6c453', '#5fb7d4', '#f3a6b8', '#7cc6a0', '#f7ede2', '#9a8fd8'];

export function harbour(between: Between): string {
  const terrace = (top: number, shift: number): string =>
    repeat(14, (i) => {
      const [x, y] = [i * 92 - shift, top + between(-18, 18)];
      const paint = HOUSE_PAINTS[(i * 3 + Math.floor(between(0, 3))) % HOUSE_PAINTS.length] ?? '#fff';
      const windows = repeat(4, (w) => rect(x + 17 + (w % 2) * 38, y + 18 + Math.floor(w / 2) * 46, 19, 28, '#25324d'));
      return rect(x, y, 92, 480 - y, paint) + shape(`M${x - 2} ${y}l48 -28 48 28Z`, '#39405c') + windows;
    });
  const boat = (x: number): string =>
    shape(`M${x} 585h170l-30 36h-115Z`, '#16213a') +
    shape(`M${x + 80} 575v-190l85 190ZM${x + 70} 575v-150l-62 150Z`, '#fff8ec');
  return [
    sky('#3f7fc4', '#a9d6ea', '#fde7c4'),
    glow(between(150, 1050), 110, 44, '#fff6d8'),
    ridge(between, 230, 40, '#4f8a6b'),
    terrace(250, 50),
    terrace(365, 10),
    rect(0, 474, WIDTH, 22, '#2a2f45'),
    rect(0, 496, WIDTH, HEIGHT, '#1f5f8b'),
    ripples(between, 510, '#d8f1ff'),
    boat(between(120, 380)),
    boat(between(680, 960)),
  ].join('');
}

export function bridge(between: Between): string {
  const tower = (x: number): string => shape(`M${x - 30} 420l10 -220h40l10 220ZM${x - 28} 186h56v16h-56Z`, '#1c1633');
  const hangers = repeat(23, (i) => {
    const along = (i + 1) / 24;
    return line(`M${270 + 660 * along} ${200 + 680 * along * (1 - along)}V390`, '#1c1633', 2.5);
  });
  return [
    sky('#35286b', '#d9587b', '#ffc178'),
    stars(between, 30, 160),
    glow(between(480, 720), 455, 62, '#fff0c2'),
    ridge(between, 510, 30, '#8a4673'),
    rect(0, 570, WIDTH, HEIGHT, '#e98a78'),
    ripples(between, 580, '#fff0c2'),
    line('M0 385Q170 340 270 200Q600 540 930 200Q1030 340 1200 385', '#1c1633', 6),
    hangers,
    rect(0, 386, WIDTH, 14, '#1c1633'),
    shape('M0 400H320l30 90 60 50 50 135H0ZM1200 400H880l-40 110 -50 40 -30 125H1200Z', '#261c42'),
    tower(270),
    tower(930),
  ].join('');
}

export function crescent(between: Between): string {
  const bays = repeat(20, (i) => {
    const [x, rise] = [i * 60, (i - 9.5) ** 2];
    const [top, height] = [290 - rise, 200 + rise * 1.5];
    const windows = repeat(3, (floor) =>
      rect(x + 22, top + height * (0.14 + floor * 0.27), 24, height * 0.17, '#3b4560'),
    );
    const roof = rect(x, top - 20, 61, 20, '#59607a') + rect(x + 4, top - 38, 14, 20, '#c9a56a');
    return roof + rect(x, top, 61, height, '#e8c88c') + rect(x, top, 9, height, '#f8e4b6') + windows;
  });
  return [
    sky('#4c86c9', '#b7dcf0', '#ffeccb'),
    glow(between(300, 900), 120, 40, '#fffbe6'),
    bays,
    shape('M0 530Q600 440 1200 530V675H0Z', '#62a45c'),
    ridge(between, 610, 22, '#468a50'),
  ].join('');
}

export function city(between: Between): string {
  const tower = (x: number): string => {
    const top = between(300, 520);
    const lights = repeat(36, (w) =>
      rect(x + 14 + (w % 3) * 26, top + 20 + Math.floor(w / 3) * 32, 13, 17, '#ffd98a', between(0, 1) ** 2),
    );
    return rect(x, top, 94, HEIGHT, '#141a36') + lights;
  };
  return [
    sky('#141c4a', '#5b4a9c', '#f59e7a'),
    stars(between, 50, 260),
    glow(between(150, 1050), 130, 36, '#fdf3d6'),
    repeat(16, (i) => rect(i * 76, between(220, 440), 72, HEIGHT, '#3a3570', 0.85)),
    repeat(12, (i) => tower(i * 101)),
  ].join('');
}

export function stadium(between: Between): string {
  const floodlight = (x: number): string =>
    shape(`M${x} 90L${x - 380} 675h760Z`, '#fff', 0.07) + line(`M${x} 90V250`, '#39476b', 8) + glow(x, 90, 26, '#fff');
  return [
    sky('#081230', '#27508f'),
    shape('M0 200Q600 290 1200 200V420H0Z', '#151d3b'),
    repeat(420, (i) => disc(between(0, WIDTH), between(262, 392), 4, i % 3 ? '#e5575f' : '#f4f1ea', between(0.3, 0.9))),
    repeat(6, (i) => rect(0, 405 + i * 45, WIDTH, 46, i % 2 ? '#2f9155' : '#38a362')),
    line('M170 425H1030L1190 655H10ZM600 425V655M450 530a150 48 0 1 0 300 0a150 48 0 1 0 -300 0', '#fff', 4, 0.85),
    floodlight(between(160, 260)),
    floodlight(between(940, 1040)),
  ].join('');
}

export function stage(between: Between): string {
  const beams = repeat(6, (i) => {
    const [x, colour] = [150 + i * 180, i % 2 ? '#ffcf6b' : '#ff6fb1'];
    return shape(`M${x} 60L${x + between(-380, 80)} 675h300Z`, colour, 0.2) + glow(x, 60, 16, colour);
  });
  const crowd = (y: number, fill: string): string =>
    repeat(17, (i) => {
      const [x, head] = [i * 75 + between(-14, 14), y + between(-18, 18)];
      const arm = i % 3 ? '' : line(`M${x + 34} ${head + 50}l${between(0, 30)} -115`, fill, 15);
      return disc(x, head, 25, fill) + disc(x, head + 86, 64, fill) + arm;
    });
  return [
    sky('#170a30', '#7a2378'),
    line('M0 44H1200', '#0e0620', 14),
    beams,
    crowd(520, '#31124b'),
    crowd(600, '#0e0620'),
  ].join('');
}
