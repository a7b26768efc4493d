import { readEnvironment } from './environment';

const defaults = readEnvironment({});

export const USAGE = `Usage: olive-yield [--pool-only]

Serves the web preview of Olive Oil Yield Tracker and its anonymous province pool.

Options:
  --pool-only        Serve the pool without the preview
  -h, --help         Show this text

Environment:
  PORT               Port to listen on; 0 takes a free one (default ${defaults.PORT})
  HOST               Address to listen on (default ${defaults.HOST})
  DATA_DIR           Folder of the pool's database (default ${defaults.DATA_DIR})
  SHARES_PER_MINUTE  Shares taken from one address (default ${defaults.SHARES_PER_MINUTE})
  RECORDS_PER_DAY    New records taken from one address for one province and season
                     (default ${defaults.RECORDS_PER_DAY})
  TRUST_PROXY        IP addresses or CIDR ranges of the proxies in front, separated
                     by commas, whose X-Forwarded-For is believed (default ${defaults.TRUST_PROXY.join(',')})`;
