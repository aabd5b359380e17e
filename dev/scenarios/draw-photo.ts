const WIDTH = 1200;
const HEIGHT = 900;

/** A JPEG landscape whose colours and sun depend on `variant`. */
export async function drawPhoto(variant: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const fillPath = (color: string, path: string): void => {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  };
  const hue = 45 + (variant % 5) * 22;
  fillPath(`hsl(${225 - (variant % 5) * 5} 70% 80%)`, `M0 0H${WIDTH}V${HEIGHT}H0Z`);
  fillPath('#FFE7A3', `M${250 + (variant % 5) * 150} 170a95 95 0 1 0 1 0Z`);
  fillPath(`hsl(${hue} 28% 56%)`, `M0 560Q500 400 ${WIDTH} 470V${HEIGHT}H0Z`);
  fillPath(`hsl(${hue} 32% 42%)`, `M0 780Q700 740 ${WIDTH} 620V${HEIGHT}H0Z`);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}
