import { FakeImageService } from '../../../../test/fakes/FakeImageService';
import { openSplitSource, type SplitSource } from '../../../services/images/openSplitSource';

let images: FakeImageService;

async function openImageOfSize(width: number, height: number): ReturnType<typeof openSplitSource> {
  images.sizeToPick = { width, height };
  return openSplitSource(images, (await images.pickImage())!);
}

beforeEach(() => {
  images = new FakeImageService();
});

describe('openSplitSource', () => {
  it('previews a reduced copy', async () => {
    const source = (await openImageOfSize(3000, 20_000)) as SplitSource;

    expect(images.getContent(source.previewUri)).toEqual({ width: 480, height: 3200 });
  });

  it('does not decode an image that is too large', async () => {
    const decodeImage = jest.spyOn(images, 'decodeImage');

    await openImageOfSize(5000, 20_001);

    expect(decodeImage).not.toHaveBeenCalled();
  });

  it('deletes a piece whose write completes after the source is closed', async () => {
    const source = (await openImageOfSize(1000, 5000)) as SplitSource;
    const pendingWrite = source.writePiece({ originX: 0, originY: 0, width: 1000, height: 1333 });

    source.close();

    await expect(pendingWrite).rejects.toThrow('closed during the write');
    expect(images.existingUris.size).toBe(0);
  });
});
