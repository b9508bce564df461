import { ImageFormat, PaintStyle, Skia, StrokeCap, StrokeJoin } from "@shopify/react-native-skia";

import {
  buildSignaturePath,
  calculateSignatureLayout,
  type Stroke,
} from "@/domain/quotes/signature";
import { surfaceColors } from "@/theme/colors";

const STROKE_WIDTH_PIXELS = 4.5;

/** Returns a base64 PNG, dark on transparent in either color scheme, so that it prints on paper. */
export function encodeSignaturePng(strokes: readonly Stroke[]): string {
  const layout = calculateSignatureLayout(strokes);
  const surface = Skia.Surface.Make(layout.width, layout.height);
  const path = Skia.Path.MakeFromSVGString(buildSignaturePath(layout.strokes));
  if (!surface || !path) {
    throw new Error(`Skia could not draw a signature of ${layout.width}x${layout.height} pixels.`);
  }

  const paint = Skia.Paint();
  paint.setColor(Skia.Color(surfaceColors.light.card.text));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(STROKE_WIDTH_PIXELS);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);

  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("transparent"));
  canvas.drawPath(path, paint);
  surface.flush();
  const png = surface.makeImageSnapshot().encodeToBase64(ImageFormat.PNG);
  surface.dispose();
  return png;
}
