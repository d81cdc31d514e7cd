import { samplePhotoIds } from '../../src/domain/reel/photoSelection';
import { buildMoment } from '../support/builders';

function buildMoments(...photoIdLists: string[][]) {
  return photoIdLists.map((photoIds) => buildMoment({ photoIds }));
}

describe('samplePhotoIds', () => {
  it('returns every photo below the limit', () => {
    expect(samplePhotoIds(buildMoments(['a', 'b'], ['c']), 30).sort()).toEqual(['a', 'b', 'c']);
  });

  it('takes one photo from every moment before a second from any', () => {
    expect(samplePhotoIds(buildMoments(['a1', 'a2', 'a3', 'a4'], ['b1'], ['c1']), 4)).toEqual(['a1', 'b1', 'c1', 'a2']);
  });

  it('spaces the sample from the first moment to the last', () => {
    expect(samplePhotoIds(buildMoments(['a'], ['b'], ['c'], ['d'], ['e'], ['f'], ['g']), 3)).toEqual(['a', 'd', 'g']);
  });
});
