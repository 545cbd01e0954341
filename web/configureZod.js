import {z} from 'zod';

// The page's content security policy forbids eval. A schema reads this setting when it is defined.
z.config({jitless: true});
