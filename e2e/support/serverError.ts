/** The argument of `route.fulfill` for an internal error of the API. */
export const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: { code: 'server_error', message: 'Internal server error.', fieldErrors: {} },
};
