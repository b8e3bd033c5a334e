import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

const sendOverHttp = axios.getAdapter('http');

interface InFlightRequest {
  config: InternalAxiosRequestConfig;
  resolve(response: Promise<AxiosResponse>): void;
  /** Set once the server has processed the request. */
  response?: Promise<AxiosResponse>;
}

/** One device's connection to the real server. A request moves only when the test moves it. */
export class SimulatedNetwork {
  private inFlightRequests: InFlightRequest[] = [];
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];

  readonly adapter: AxiosAdapter = config =>
    new Promise(resolve => {
      const request = { config, resolve };
      this.inFlightRequests.push(request);
      config.signal?.addEventListener?.('abort', () => this.delayRequest(request));
    });

  hasInFlightRequest() {
    return this.inFlightRequests.length > 0;
  }

  hasDelayedRequest() {
    return this.delayedRequests.length > 0;
  }

  /** Lets the server process the oldest request. The device does not get the response yet. */
  async deliverRequest() {
    const [request] = this.inFlightRequests;
    if (request && !request.response) {
      request.response = sendOverHttp(request.config);
      await request.response.catch(throwUnlessExpected);
    }
  }

  async deliverResponse() {
    await this.deliverRequest();
    const request = this.inFlightRequests.shift();
    if (request?.response) {
      request.resolve(request.response);
    }
  }

  /** Gives the device a network error, whether or not the server has processed `request`. */
  failRequest(request = this.inFlightRequests[0]) {
    if (this.inFlightRequests.includes(request)) {
      this.inFlightRequests = this.inFlightRequests.filter(other => other !== request);
      request.resolve(Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)));
    }
  }

  /** Gives the device a network error, and keeps `request` for `deliverDelayedRequest`. */
  delayRequest(request = this.inFlightRequests[0]) {
    if (this.inFlightRequests.includes(request) && !request.response) {
      this.delayedRequests.push({ ...request.config, signal: undefined });
    }
    this.failRequest(request);
  }

  async deliverDelayedRequest() {
    const config = this.delayedRequests.pop();
    if (config) {
      await sendOverHttp(config).catch(throwUnlessExpected);
    }
  }
}

/** The app would retry after a 5xx, which would hide a server fault from the test. */
function throwUnlessExpected(error: AxiosError) {
  if (!error.response || error.response.status >= 500) {
    throw new Error(`${error.config?.method} ${error.config?.url} failed: ${error.message}`);
  }
}
