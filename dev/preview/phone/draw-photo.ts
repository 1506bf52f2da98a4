const WIDTH = 960;
const HEIGHT = 720;

/** Draws a kitchen table in front of a window, with a random wall colour. Returns base64 JPEG. */
export function drawPhoto(): string {
  const hue = Math.floor(Math.random() * 360);
  const shapes: [color: string, pathData: string][] = [
    [`hsl(${hue} 30% 80%)`, 'M0 0h960v720H0Z'],
    ['#FFFFFF', 'M520 60h340v300H520Z'],
    ['#B5DCF5', 'M536 76h146v268H536ZM698 76h146v268H698Z'],
    ['#8FC58A', 'M536 344v-60q70-70 146-10v70ZM698 344v-60q80-50 146 10v50Z'],
    ['#B9855A', 'M0 470h960v250H0Z'],
    ['#A2714A', 'M0 470h960v14H0Z'],
    [
      '#3F8A4B',
      'M190 400q-110-70-90-190 90 60 90 190Zq-30-150 20-250 40 130-20 250Zq20-130 120-160-10 120-120 160Z',
    ],
    ['#C8623C', 'M120 390h140l-20 150H140Z'],
    ['#F7F4EE', 'M310 600a170 62 0 1 0 340 0 170 62 0 1 0-340 0Z'],
    ['#E3B564', 'M380 610l90-70 20 84ZM500 624l10-84 80 62Z'],
    [
      `hsl(${hue + 180} 45% 45%)`,
      'M710 480h100v20h20a35 35 0 0 1 0 70h-20v20q-50 24-100 0ZM810 518v34h18a17 17 0 0 0 0-34Z',
    ],
  ];

  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d')!;
  for (const [color, pathData] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(pathData));
  }
  return canvas.toDataURL('image/jpeg', 0.7).replace('data:image/jpeg;base64,', '');
}
