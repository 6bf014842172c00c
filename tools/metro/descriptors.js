export { DescriptorChecksum as checksum } from '@bitcoinerlab/descriptors-core/dist/checksum'
