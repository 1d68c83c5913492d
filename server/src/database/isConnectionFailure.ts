import { ConnectionError, DatabaseError } from 'sequelize';

/** SQLSTATE class 08 (connection exception), idle transaction timeout, shutdown, and socket errors. */
const ERROR_CODE_PATTERN = /^(08...|25P03|57P0[123]|ECONNRESET|EPIPE|ETIMEDOUT)$/;
/** node-postgres gives these errors no code. */
const ERROR_MESSAGE_PATTERN = /^(Connection terminated|Client has encountered a connection error)/;

/** Sequelize throws `ConnectionError` only while connecting, not when an open connection is lost. */
export function isConnectionFailure(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  // The rate limiter queries the driver directly, so its errors are not wrapped.
  const driverError = error instanceof DatabaseError ? error.original : error;
  if (!(driverError instanceof Error)) return false;
  return 'code' in driverError
    ? ERROR_CODE_PATTERN.test(String(driverError.code))
    : ERROR_MESSAGE_PATTERN.test(driverError.message);
}
