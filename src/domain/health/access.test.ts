import { getConnectionStatus } from './access';

function buildAccess([bloodPressure, heartRate, weight, steps]) {
  const permissions = { bloodPressure, heartRate, weight, steps };
  return { availability: 'available', permissions, scope: '' };
}

it.each([
  [['granted', 'granted', 'granted', 'granted'], 'connected'],
  [['unknown', 'unknown', 'unknown', 'granted'], 'connected'],
  [['denied', 'granted', 'granted', 'granted'], 'partlyGranted'],
  [['denied', 'denied', 'denied', 'denied'], 'denied'],
  [['unknown', 'unknown', 'unknown', 'unknown'], 'noData'],
])('maps the permissions %j to %s', (permissions, expected) => {
  const access = buildAccess(permissions);

  const status = getConnectionStatus({ access, isEnabled: true, hasFailed: false });

  expect(status).toBe(expected);
});

it('returns disconnected for an account that has not connected, whatever the phone grants', () => {
  const access = buildAccess(['granted', 'granted', 'granted', 'granted']);

  const status = getConnectionStatus({ access, isEnabled: false, hasFailed: false });

  expect(status).toBe('disconnected');
});

it('reports a missing platform before the account connects', () => {
  const access = { availability: 'notInstalled' };

  const status = getConnectionStatus({ access, isEnabled: false, hasFailed: false });

  expect(status).toBe('notInstalled');
});
