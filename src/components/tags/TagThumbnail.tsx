import type { Category } from '../../api/generated';
import type { PhotoSource } from '../../domain/photo';
import { radii } from '../../styles/tokens';
import { TagPhoto } from './TagPhoto';

interface TagThumbnailProps {
  source: PhotoSource | null;
  category: Category;
  size: number;
}

export function TagThumbnail({ source, category, size }: TagThumbnailProps) {
  const borderRadius = size > 64 ? radii.radius16 : radii.radius12;
  return (
    <TagPhoto
      category={category}
      iconSize={Math.round(size * 0.42)}
      source={source}
      style={{ borderRadius, height: size, width: size }}
    />
  );
}
