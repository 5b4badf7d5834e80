import axios, { type AxiosResponse } from 'axios';

import { type CallInput, type Caller, type CallName, type CallOutput, deployedName } from '@/domain/calls';
import { Refusal, type RefusalReason } from '@/domain/refusal';

import type { Identity } from './identity';
import { REQUEST_TIMEOUT_MS } from './timeout';

/** The body of a callable function's answer: https://firebase.google.com/docs/functions/callable-reference */
interface Answer<Output> {
  result: Output;
  error?: { details?: RefusalReason };
}

export function createCaller(functionsUrl: string, identity: Identity): Caller {
  // Twice the usual limit, since a call may have to wait for a new instance to start.
  const http = axios.create({ baseURL: functionsUrl, timeout: 2 * REQUEST_TIMEOUT_MS, validateStatus: null });

  return async <Name extends CallName>(name: Name, data: CallInput<Name>) => {
    const post = (token: string): Promise<AxiosResponse<Answer<CallOutput<Name>>>> =>
      http.post(deployedName(name), { data }, { headers: { Authorization: `Bearer ${token}` } });

    const token = await identity.token();
    const callerId = identity.current()?.uid;
    let response = await post(token);
    // A device whose clock is wrong can hold a token that it takes for fresh.
    if (response.status === 401) response = await post(await identity.token(true));

    if (identity.current()?.uid !== callerId) throw new Error('The answer was for someone who has since signed out.');
    const refusal = response.data.error?.details;
    if (refusal) throw new Refusal(refusal.code, refusal.message, refusal.retryAt);
    if (response.status !== 200 || response.data.result === undefined)
      throw new Error(`${name} answered ${response.status}.`);
    return response.data.result;
  };
}
