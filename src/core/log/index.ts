export { faultOf, type Fault } from './faults';
export { createLog, type Log, type LogEntry } from './log';
