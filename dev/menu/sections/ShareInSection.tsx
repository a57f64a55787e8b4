import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useAppContext';
import { MAX_FILE_SIZE_BYTES } from '@domain/limits';
import { BYTES_PER_MB } from '@domain/units';

import { simulateShare } from '../../device/deviceOverrides';
import { createSamplePdf, createSamplePicture } from '../../device/sampleFiles';
import { DevButton, DevSection } from '../controls';

export const sortOrder = 70;

const SHARE_FACTORIES: Record<string, () => Parameters<typeof simulateShare>[1]> = {
  'Share a PDF': () => ({ files: [createSamplePdf()] }),
  'Share three photos': () => ({ files: [0, 1, 2].map((seed) => createSamplePicture(seed)) }),
  'Share a PDF, a video and an oversized file': () => ({
    files: [
      createSamplePdf(),
      { bytes: new Uint8Array(1024), fileName: 'Leak.mov', mime: 'video/quicktime' },
      createSamplePdf('Building plans.pdf', MAX_FILE_SIZE_BYTES + 2 * BYTES_PER_MB),
    ],
  }),
  'Share a link': () => ({ text: 'Night trains in Europe\nhttps://example.com/night-trains' }),
  'Share a list': () => ({ text: '- Call the vet\n- Return the drill\n- Pay the gas bill' }),
};

export default function ShareInSection(): ReactElement {
  const services = useServices();

  return (
    <DevSection title="Incoming shares">
      {Object.entries(SHARE_FACTORIES).map(([label, createShare]) => (
        <DevButton
          key={label}
          label={label}
          closesMenu
          onPress={() => simulateShare(services, createShare())}
        />
      ))}
    </DevSection>
  );
}
