import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { create } from 'zustand';
import { client } from '@/api/generated/client.gen';

const STATUS_BY_ERROR_CODE = {
  estimator_timeout: 504,
  estimator_refused: 502,
  no_food_found: 422,
  rate_limited: 429,
};

type EstimatorMode = 'working' | 'unreachable' | keyof typeof STATUS_BY_ERROR_CODE;

export const useEstimatorSwitch = create<{ mode: EstimatorMode }>(() => ({ mode: 'working' }));

export function setEstimatorMode(mode: EstimatorMode): void {
  useEstimatorSwitch.setState({ mode });
}

/** Fails an estimate request, before it is sent, in the way that the developer menu selects. */
function interceptEstimate(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const { mode } = useEstimatorSwitch.getState();
  if (mode === 'working' || !config.url?.endsWith('/estimate')) return config;
  if (mode === 'unreachable') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const status = STATUS_BY_ERROR_CODE[mode];
  const data = { error: { code: mode, message: mode, requestId: 'developer-menu' } };
  const response = { status, statusText: '', data, headers: {}, config };
  throw new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

client.instance.interceptors.request.use(interceptEstimate);
