export class PermissionDeniedError extends Error {
  constructor(permission: 'camera' | 'location' | 'photoLibrary') {
    super(`The ${permission} permission is denied`);
    this.name = 'PermissionDeniedError';
  }
}

export class PositionUnavailableError extends Error {
  constructor(reason: string) {
    super(`The device position is unavailable: ${reason}`);
    this.name = 'PositionUnavailableError';
  }
}
