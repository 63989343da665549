export { SimulatorBar } from './simulator/SimulatorBar';
export { SourceDialog } from './simulator/SourceDialog';
