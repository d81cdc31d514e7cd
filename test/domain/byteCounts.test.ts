import { formatByteCount } from '../../src/domain/byteCounts';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_600, '1 MB'],
  [268_400_000, '268 MB'],
  [999_700_000, '1 GB'],
  [1_440_000_000, '1.4 GB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
