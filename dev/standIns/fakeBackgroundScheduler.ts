export class FakeBackgroundScheduler {}
