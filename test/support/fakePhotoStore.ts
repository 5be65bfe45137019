export class FakePhotoStore {}
