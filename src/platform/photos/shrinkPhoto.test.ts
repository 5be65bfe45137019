import { shrinkPhoto } from './shrinkPhoto';

const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/shrunk.jpg' }));
  mockContext.resize.mockClear();
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync, release: jest.fn() });
  return { saveAsync };
}

it.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 1200, []],
  [640, 480, []],
])('resizes %d × %d with %j', async (width, height, expectedCalls) => {
  mockSourceImage(width, height);

  await shrinkPhoto('file:///cache/photo.jpg');

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it('re-encodes even a small photo as JPEG with quality 0.8', async () => {
  const { saveAsync } = mockSourceImage(640, 480);

  await shrinkPhoto('file:///cache/photo.heic');

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});
