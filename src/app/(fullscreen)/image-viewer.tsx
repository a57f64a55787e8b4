import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImageViewer } from '@/components/attachments/ImageViewer';

export default function ImageViewerRoute(): ReactNode {
  const { id, scope } = useLocalSearchParams<{ id: string; scope?: string }>();
  return <ImageViewer key={id} initialId={id} scope={scope === 'archive' ? 'archive' : 'entry'} />;
}
