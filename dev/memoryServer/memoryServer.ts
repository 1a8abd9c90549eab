import { startFaultServer } from '../faults/faultServer';
import {
  type ApiRequest,
  type ApiResponse,
  buildProblemResponse,
  PULL_ROUTE,
  PUSH_ROUTE,
} from '../faults/messages';
import type { Schemas } from '../seeds/seedClient';
import {
  createFamily,
  deleteFamily,
  getAccount,
  joinFamily,
  regenerateInviteCode,
  signIn,
  signUp,
  updateAccount,
} from './accountRoutes';
import { type Account, type ChangeRefusal, issueToken, type ServerState } from './state';
import { pullRecords, pushChanges } from './syncRoutes';

const FAMILY_ID_PATTERN = /(?<=\/families\/)[\da-f-]{36}/;

function addRenewedToken(state: ServerState, account: Account, response: ApiResponse): ApiResponse {
  if (!state.shouldRenewToken) return response;
  state.shouldRenewToken = false;
  return { ...response, headers: { 'Renewed-Token': issueToken(state, account) } };
}

async function routeFamilyRequest(
  state: ServerState,
  account: Account,
  request: ApiRequest,
  signal: AbortSignal,
) {
  const { familyId } = account.parent;
  const requestedId = FAMILY_ID_PATTERN.exec(request.route)?.[0] ?? request.url.searchParams.get('familyId');
  const store = state.familiesById.get(requestedId ?? familyId ?? '');
  if (store?.family.id !== familyId) return buildProblemResponse(403, 'not_family_member');

  switch (request.route.replace(FAMILY_ID_PATTERN, '{id}')) {
    case PUSH_ROUTE:
      return pushChanges(state, store, request);
    case PULL_ROUTE:
      return addRenewedToken(state, account, await pullRecords(store, request, signal));
    case 'POST /families/{id}/invite/regenerate':
      return regenerateInviteCode(store);
    case 'DELETE /families/{id}':
      return deleteFamily(state, store);
    default:
      return buildProblemResponse(404, 'not_found');
  }
}

/** Bodies are not validated, hence the assertions: the Go server's tests cover bad input. */
function routeRequest(state: ServerState, request: ApiRequest, signal: AbortSignal) {
  const { route, body, token = '' } = request;
  if (route === 'POST /auth/signup') return signUp(state, body as Schemas['SignUpRequest']);
  if (route === 'POST /auth/signin') return signIn(state, body as Schemas['Credentials']);

  const account = state.accountsByToken.get(token);
  if (!account) return buildProblemResponse(401, 'unauthenticated');

  switch (route) {
    case 'POST /auth/signout':
      state.accountsByToken.delete(token);
      return { status: 204 };
    case 'GET /account':
      return getAccount(account);
    case 'PATCH /account':
      return updateAccount(account, body as Schemas['UpdateAccountRequest']);
    case 'POST /families':
      return createFamily(state, account, body as Schemas['CreateFamilyRequest']);
    case 'POST /families/join':
      return joinFamily(state, account, body as Schemas['JoinFamilyRequest']);
    default:
      return routeFamilyRequest(state, account, request, signal);
  }
}

/** A stand-in for the Go server that only stores, deduplicates and returns records. */
export async function startMemoryServer() {
  const state: ServerState = {
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
    familiesById: new Map(),
    changeRefusals: [],
    shouldRenewToken: false,
  };

  return {
    ...(await startFaultServer((request, signal) => routeRequest(state, request, signal))),
    refuseNextChange: (refusal: ChangeRefusal) => {
      state.changeRefusals.push(refusal);
    },
    expireTokens: () => state.accountsByToken.clear(),
    renewTokenOnNextPull: () => {
      state.shouldRenewToken = true;
    },
  };
}
