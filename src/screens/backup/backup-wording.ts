import { format } from 'date-fns/format'

export const OWN_FOLDER = 'This device only'

export const archiveTime = (at: string): string =>
  format(Date.parse(at), 'd MMM yyyy, HH:mm')
