export const ADDRESS = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu'

export const FEES = [
  { value: 'slow', label: 'Slow', detail: 'Within a day' },
  { value: 'normal', label: 'Normal', detail: 'Within an hour' },
  { value: 'fast', label: 'Fast', detail: 'Next block' },
]

export const ignore = () => {}
