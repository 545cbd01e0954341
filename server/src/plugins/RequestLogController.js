import {LogController} from 'fastify';

/** Logs one line per request, on completion, where Fastify's default logs two. */
export default class RequestLogController extends LogController {
  incomingRequest(request) {
    request.log.debug({req: request}, 'incoming request');
  }

  requestCompleted(error, request, reply) {
    const fields = {req: request, res: reply, responseTime: reply.elapsedTime};
    if (error) {
      reply.log.error({...fields, err: error}, 'request errored');
    } else {
      reply.log.info(fields, 'request completed');
    }
  }
}
