import { getPhotoCanvas } from "./photoMeasurementActions";

/** A base64 PNG of a white sheet. Each of `dots` is at `xMm`, `yMm` from its centre, with y up. */
export const drawTarget = (page, sheet) =>
  page.evaluate(({ widthMm, heightMm, dots }) => {
    const pixelsPerMm = 8;
    const dotRadiusMm = 3.9;
    const canvas = document.createElement("canvas");
    canvas.width = widthMm * pixelsPerMm;
    canvas.height = heightMm * pixelsPerMm;

    const context = canvas.getContext("2d");
    context.fillStyle = "white";
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.setTransform(pixelsPerMm, 0, 0, -pixelsPerMm, canvas.width / 2, canvas.height / 2);
    for (const { xMm, yMm, color } of dots) {
      context.fillStyle = `rgb(${color})`;
      context.beginPath();
      context.arc(xMm, yMm, dotRadiusMm, 0, 2 * Math.PI);
      context.fill();
    }
    return canvas.toDataURL().split(",")[1];
  }, sheet);

/** The centroid of the pixels of `color` in a screenshot, so it relies on no geometry of the app. */
export const findDot = async (page, { color }) => {
  const box = await getPhotoCanvas(page).boundingBox();
  const screenshot = await page.screenshot({ clip: box, scale: "css" });

  return page.evaluate(
    async ([base64, expectedColor]) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
      context.drawImage(image, 0, 0);
      const { data, width, height } = context.getImageData(0, 0, image.width, image.height);

      const total = { x: 0, y: 0, pixelCount: 0 };
      for (let index = 0; index < width * height; index += 1) {
        if (expectedColor.some((value, channel) => Math.abs(data[4 * index + channel] - value) > 8))
          continue;
        total.x += (index % width) + 0.5;
        total.y += Math.floor(index / width) + 0.5;
        total.pixelCount += 1;
      }
      if (total.pixelCount === 0) throw new Error(`No pixel has color ${expectedColor}`);
      return { x: total.x / total.pixelCount, y: total.y / total.pixelCount };
    },
    [screenshot.toString("base64"), color],
  );
};
