"""Prints the first 20 receive and change addresses of a SLIP-132 key, by Electrum's own code."""
import json
import sys

from electrum import bip32, bitcoin, constants, keystore

found = []
for network, key in json.loads(sys.argv[1]):
    constants.net = {'mainnet': constants.BitcoinMainnet, 'regtest': constants.BitcoinRegtest}[network]
    keys = keystore.from_master_key(key)
    script = bip32.xpub_type(key).replace('standard', 'p2pkh')
    found.append([
        [bitcoin.pubkey_to_address(script, keys.derive_pubkey(branch, index).hex()) for index in range(20)]
        for branch in (0, 1)
    ])
print(json.dumps(found))
