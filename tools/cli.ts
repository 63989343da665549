import { Command, InvalidArgumentError } from 'commander';
import { description, version } from '../package.json';
import { messageOf } from '../src/core/refusal';

// Each command is loaded when it is called, so that none pays for another's libraries.
const program = new Command('gps-walk-planner').description(description).version(version);
const collect = (value: string, earlier: string[] = []): string[] => [...earlier, value];

function readPort(text: string): number {
  if (!/^\s*\d+\s*$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('A port is a whole number up to 65535.');
  return Number(text);
}

program
  .command('area')
  .description('work with offline areas')
  .command('build')
  .description('turn an OpenStreetMap extract into a folder of area packages')
  .argument('<extract>', 'an .osm.pbf file')
  .option('--terrain <file>', 'GeoTIFF in degrees, or SRTM .hgt or .hgt.zip; repeatable', collect)
  .option('--credit <text>', 'a credit that the terrain’s license asks for; repeatable', collect)
  .option('--name <name>', 'the region’s name in the app')
  .requiredOption('--out <dir>', 'the folder to write')
  .action(async (extract, options) => (await import('./commands/areaBuild')).run(extract, options));

program
  .command('plan')
  .description('find up to three loops and print them as JSON')
  .option('--area <dir>', 'a folder made by “area build” (default: Hampstead Heath)')
  .option('--from <lat,lon>', 'where to start')
  .option('--minutes <n>', 'a target time, 10 to 240')
  .option('--km <n>', 'a target distance, 0.5 to 30')
  .option('--cases <file>', 'a JSON array of {lat, lon, targetM} or {lat, lon, minutes}')
  .action(async (options) => (await import('./commands/plan')).run(options));

program
  .command('replay')
  .description('feed GPS traces to the recorder and print one line of JSON for each')
  .argument('<trace...>', 'CSV with the columns t,lat,lon,ele,accuracyM,speedMps')
  .option('--auto-pause', 'pause while the walker stands')
  .option('--route <file>', 'follow this GeoJSON LineString')
  .option('--reverse', 'follow the route from its end')
  .action(async (traces, options) => (await import('./commands/replay')).run(traces, options));

program
  .command('preview')
  .description('serve the app and its download host to a browser on this computer')
  .option('--port <n>', 'the port to listen on', readPort, 8080)
  .action(async (options) => (await import('./commands/preview')).run(options));

program.parseAsync().catch((error: unknown) => {
  console.error(`error: ${messageOf(error).replace(/\s*\n\s*/g, ' ')}`);
  process.exitCode = 1;
});
