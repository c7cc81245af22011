import { runOps } from './operations/runOps';
import { productionPorts } from './ports';
import { withEnvFile } from './settings';

await runOps({ environment: withEnvFile(process.env), ports: productionPorts, argv: process.argv });
