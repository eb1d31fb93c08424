// The HTTP response that gives an authorized page its session.

/**
 * @param {import('node:http').ServerResponse} response
 * @param {import('./services.js').Session} session
 */
export function sendSession(response, session) {
  response.writeHead(200, { 'content-type': 'application/json', 'cache-control': 'no-store' })
  response.end(JSON.stringify(session))
}
