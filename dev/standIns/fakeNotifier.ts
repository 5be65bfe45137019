export class FakeNotifier {}
