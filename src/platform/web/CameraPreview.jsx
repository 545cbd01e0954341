import {delay} from 'es-toolkit';
import {useEffect, useRef, useState} from 'react';
import {selectAimedCodes} from '../aiming.js';

const FRAME_INTERVAL_MS = 100;

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export async function openCameraTrack() {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: 1280, height: 720},
  });
  return stream.getVideoTracks()[0];
}

export default function CameraPreview({isTorchOn, onReady, onCodes, onError}) {
  const videoRef = useRef(null);
  const [torchTrack, setTorchTrack] = useState(null);

  useEffect(() => {
    const video = videoRef.current;
    let track;
    let isStopped = false;

    async function scanFrames() {
      track = await openCameraTrack();
      const {detectCodes} = await import('./barcodeDetector.js');
      if (isStopped) {
        return;
      }
      video.srcObject = new MediaStream([track]);
      await video.play();
      const hasTorch = Boolean(track.getCapabilities?.().torch);
      setTorchTrack(hasTorch ? track : null);
      onReady({hasTorch});
      while (track.readyState === 'live') {
        const codes = await detectCodes(video);
        if (!isStopped) {
          const frame = {width: video.videoWidth, height: video.videoHeight};
          onCodes(
            selectAimedCodes(codes, frame, video.getBoundingClientRect()),
          );
        }
        await delay(FRAME_INTERVAL_MS);
      }
      throw new Error('The video track ended');
    }

    scanFrames()
      .catch(error => isStopped || onError(error))
      .finally(() => track?.stop());
    return () => {
      isStopped = true;
      track?.stop();
    };
  }, [onReady, onCodes, onError]);

  useEffect(() => {
    torchTrack
      ?.applyConstraints({advanced: [{torch: isTorchOn}]})
      .catch(onError);
  }, [torchTrack, isTorchOn, onError]);

  return <video ref={videoRef} muted playsInline style={VIDEO_STYLE} />;
}
