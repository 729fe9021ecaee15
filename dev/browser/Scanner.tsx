import type { ScannerProps } from '@hitherly/mobile/shell';
import jsQR from 'jsqr';
import { useState, type ReactElement } from 'react';
import './Scanner.css';

function decode(picture: HTMLImageElement): string | undefined {
  const { naturalWidth: width, naturalHeight: height } = picture;
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  if (!canvas) return undefined;
  canvas.drawImage(picture, 0, 0);
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Stands in for the camera. It gets only the picture on the Mac's screen, and has to read the code from that. */
export function Scanner({ onCode, onFailure }: ScannerProps): ReactElement {
  const [inView, setInView] = useState<HTMLImageElement | null>(null);

  function point(): void {
    const picture = Object.assign(new Image(), { src: `/desk/code.png?${Date.now()}` });
    picture.decode().then(() => setInView(picture), onFailure);
  }

  function read(picture: HTMLImageElement): void {
    const text = decode(picture);
    setInView(null);
    if (text === undefined) onFailure();
    else onCode(text);
  }

  return (
    <div className="camera">
      {inView ? (
        <img src={inView.src} alt="The code, coming into focus" onAnimationEnd={() => read(inView)} />
      ) : (
        <button onClick={point}>Point the camera at the code</button>
      )}
    </div>
  );
}
