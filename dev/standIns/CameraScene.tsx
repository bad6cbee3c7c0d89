import {
  useEffect,
  type ChangeEvent,
  type CSSProperties,
  type ReactNode,
} from 'react';
import {createPortal} from 'react-dom';

import type {CameraViewProps} from '../../src/services/CameraService';
import {SAMPLE_PHOTO_URIS} from '../samples';

interface CameraSceneProps extends CameraViewProps {
  imageUri: string | null;
  zoomFactor?: number;
  onImageChange(imageUri: string): void;
}

/** Shows the image that is "in front of the camera", and the controls that choose it. */
export function CameraScene({
  imageUri,
  zoomFactor = 1,
  isActive,
  isTorchOn,
  onReady,
  onImageChange,
}: CameraSceneProps): ReactNode {
  useEffect(() => onReady({hasTorch: true}), [onReady]);

  function handleFileChange({target}: ChangeEvent<HTMLInputElement>): void {
    if (target.files?.[0]) {
      onImageChange(URL.createObjectURL(target.files[0]));
    }
  }

  const imageStyle = {
    ...styles.image,
    scale: zoomFactor,
    filter: `brightness(${isTorchOn ? 1.25 : 1})`,
  };
  const controls = (
    <div style={styles.controls}>
      Hold up:
      {Object.entries(SAMPLE_PHOTO_URIS).map(([title, uri]) => (
        <button
          key={title}
          onClick={() => onImageChange(uri)}
          style={styles.control}>
          {title}
        </button>
      ))}
      <label style={styles.control}>
        File…
        <input
          type="file"
          accept="image/*"
          hidden
          onChange={handleFileChange}
        />
      </label>
    </div>
  );

  return (
    <>
      {imageUri !== null && <img alt="" src={imageUri} style={imageStyle} />}
      {isActive &&
        createPortal(<div id="camera-controls">{controls}</div>, document.body)}
    </>
  );
}

const styles = {
  image: {width: '100%', height: '100%', objectFit: 'cover'},
  controls: {
    position: 'fixed',
    inset: '72px 0 auto',
    display: 'flex',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 4,
    padding: 4,
    background: '#fff3c4',
    font: '12px Inter-Regular',
  },
  control: {
    padding: '4px 6px',
    border: '1px solid #999',
    borderRadius: 4,
    background: '#fff',
    font: 'inherit',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
