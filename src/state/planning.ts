import { useDrafts } from './routes';

export function forgetPlanning(): void {
  useDrafts.setState({ drafts: [] });
}
