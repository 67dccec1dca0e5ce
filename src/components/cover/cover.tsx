import { ArtworkImage } from '@/components/cover/artwork-image';
import type { CoverSubject } from '@/components/cover/cover-design';
import { CoverFrame } from '@/components/cover/cover-frame';
import { GeneratedCover } from '@/components/cover/generated-cover';
import { useArtworkSource } from '@/hooks/use-artwork-source';

interface CoverProps {
  /** An item, a search result or an inbox payload. */
  subject: CoverSubject & { artworkUrl?: string | null; photoId?: string | null };
  width: number;
  isRaised?: boolean;
}

/** The generated cover stays underneath, so it shows while the artwork loads and if it fails. */
export function Cover({ subject, width, isRaised }: CoverProps) {
  const source = useArtworkSource(subject);
  return (
    <CoverFrame width={width} isRaised={isRaised}>
      <GeneratedCover subject={subject} width={width} />
      {source && <ArtworkImage key={source.uri} source={source} />}
    </CoverFrame>
  );
}
