export class FakeHealthSource {}
