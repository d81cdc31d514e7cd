export interface ArtworkColors {
  sky: string;
  hill: string;
}

/** January first. */
export const LIGHT_ARTWORK_COLORS: readonly ArtworkColors[] = [
  { sky: '#E1EBEF', hill: '#CBDADD' },
  { sky: '#ECE7F0', hill: '#DBD5E3' },
  { sky: '#E8EFE2', hill: '#D1E0C8' },
  { sky: '#F6E8EA', hill: '#E8D4D7' },
  { sky: '#E4F0E4', hill: '#C8DFC7' },
  { sky: '#E0EFEC', hill: '#C5DFD7' },
  { sky: '#DFEEF5', hill: '#C4DEE3' },
  { sky: '#F6EFD9', hill: '#E6DCB8' },
  { sky: '#EFEEDC', hill: '#DBDABD' },
  { sky: '#F7E9DB', hill: '#EAD4BD' },
  { sky: '#F0E7E0', hill: '#DFD3C8' },
  { sky: '#E4E9F2', hill: '#D0D8E5' },
];

/** January first. */
export const DARK_ARTWORK_COLORS: readonly ArtworkColors[] = [
  { sky: '#17232B', hill: '#22333A' },
  { sky: '#211D2B', hill: '#2F2A3B' },
  { sky: '#19241A', hill: '#263526' },
  { sky: '#291D21', hill: '#3A2A2F' },
  { sky: '#15251B', hill: '#213727' },
  { sky: '#142624', hill: '#1F3834' },
  { sky: '#13242E', hill: '#1D3640' },
  { sky: '#272315', hill: '#38331F' },
  { sky: '#222316', hill: '#323421' },
  { sky: '#2A1F15', hill: '#3C2D1F' },
  { sky: '#251E1A', hill: '#362D27' },
  { sky: '#181F2D', hill: '#252E3F' },
];
