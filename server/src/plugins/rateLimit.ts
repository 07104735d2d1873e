import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { AppError } from '../errors.ts';

/** Counts one request or socket event of a user, and throws RATE_LIMITED past the limit. */
export type ConsumeRequest = (userId: string) => Promise<void>;

/** The count is per process: it protects that process's capacity and guards no secret. */
export function createRateLimiter(requestsPerMinute: number): ConsumeRequest {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async userId => {
    try {
      await limiter.consume(userId);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new AppError('RATE_LIMITED', { seconds: Math.ceil(rejection.msBeforeNext / 1000) });
    }
  };
}
