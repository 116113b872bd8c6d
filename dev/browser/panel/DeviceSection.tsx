import type { ReactElement } from 'react';
import { SAMPLE_POSITIONS, usePreviewControls } from '../services/previewControls';
import { SAMPLE_PHOTOS } from '../services/samplePhotos';
import { PanelCheckbox, PanelSection, PanelSelect } from './PanelControls';

const AXES = [
  { axis: 'lat', label: 'Latitude', maxDegrees: 90 },
  { axis: 'lng', label: 'Longitude', maxDegrees: 180 },
] as const;

const PHOTO_OPTIONS = [
  { label: 'Choose a file', value: '' },
  ...SAMPLE_PHOTOS.map(({ label, url }) => ({ label, value: url })),
];

export function DeviceSection(): ReactElement {
  const { position, isLocationDenied, isOffline, nextPhotoUrl } = usePreviewControls();
  const { setState } = usePreviewControls;
  return (
    <>
      <PanelSection title="Phone">
        <PanelCheckbox
          label="Offline"
          isChecked={isOffline}
          onChange={isChecked => setState({ isOffline: isChecked })}
        />
        <PanelSelect
          label="Next photo"
          value={nextPhotoUrl ?? ''}
          options={PHOTO_OPTIONS}
          onChange={url => setState({ nextPhotoUrl: url || null })}
        />
      </PanelSection>
      <PanelSection title="Position">
        {Object.entries(SAMPLE_POSITIONS).map(([cityName, cityPosition]) => (
          <button key={cityName} onClick={() => setState({ position: cityPosition })}>
            {cityName}
          </button>
        ))}
        {AXES.map(({ axis, label, maxDegrees }) => (
          <label key={axis}>
            {label}
            <input
              type="number"
              step="any"
              value={position[axis]}
              onChange={({ target: { valueAsNumber: degrees } }) =>
                Math.abs(degrees) <= maxDegrees &&
                setState({ position: { ...position, [axis]: degrees } })
              }
            />
          </label>
        ))}
        <PanelCheckbox
          label="Location denied"
          isChecked={isLocationDenied}
          onChange={isChecked => setState({ isLocationDenied: isChecked })}
        />
      </PanelSection>
    </>
  );
}
