import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

const MAX_CROPPED_ASPECT_RATIO = 0.8;

/** Fills its parent once loaded. Artwork too wide for 2:3 sits whole on a blurred copy of itself. */
export function ArtworkImage({ source }: { source: ImageSource }) {
  const [isWide, setIsWide] = useState(false);
  return (
    <>
      {isWide && <Image source={source} blurRadius={24} style={StyleSheet.absoluteFill} />}
      <Image
        source={source}
        cachePolicy="memory-disk"
        contentFit={isWide ? 'contain' : 'cover'}
        transition={150}
        onLoad={({ source: { width, height } }) =>
          setIsWide(width / height > MAX_CROPPED_ASPECT_RATIO)
        }
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
