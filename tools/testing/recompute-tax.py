"""Recomputes every cell of the standard and gains files from docs/tax.md.

It shares no code with the app. It reads the facts and both files as JSON on
standard input, and prints how many rows it checked and the cells that differ.
"""
import csv
import io
import itertools
import json
import sys
from datetime import date, datetime, timedelta, timezone
from decimal import ROUND_HALF_UP, Decimal, getcontext
from fractions import Fraction

getcontext().prec = 80
given = json.load(sys.stdin)
CODE, PRICES = given["fiatCode"], given["prices"]
WALLETS = {wallet["id"]: wallet for wallet in given["wallets"]}


def fixed(value, places):
    exact = Decimal(value.numerator) / Decimal(value.denominator)
    return f"{exact.quantize(Decimal(1).scaleb(-places), ROUND_HALF_UP):f}"


def trimmed(value, places):
    whole, decimals = fixed(value, places).split(".")
    return f"{whole}.{decimals.rstrip('0').ljust(2, '0')}"


def btc(sats):
    return fixed(Fraction(sats, 10**8), 8)


def moment(time):
    return datetime.fromtimestamp(time, timezone.utc)


def stamp(time):
    return moment(time).strftime("%Y-%m-%dT%H:%M:%SZ")


def text(cell):
    return "'" + cell if cell[:1] in tuple("=+-@") else cell


def label(owner, txid):
    return text(WALLETS[owner]["labels"].get("tx:" + txid, {}).get("label", ""))


def rate(day, code):
    dollars = PRICES["perEur"]["USD"]
    if code == "USD":
        return Fraction(1), day
    for age in range(5):
        set_on = str(day - timedelta(age))
        if set_on in dollars and str(day) <= LAST_RATE:
            units = 1 if code == "EUR" else PRICES["perEur"][code][set_on]
            return Fraction(units) / Fraction(dollars[set_on]), set_on
    return None, None


LAST_RATE = max(PRICES["perEur"]["USD"])


def price(time):
    day = moment(time).date()
    dollars = PRICES["btc"]["USD"].get(str(day))
    per_usd, set_on = rate(day, CODE)
    if not dollars or not per_usd:
        return None
    source = f"Test, {day}" + ("" if set_on == str(day) else f"; rate: Test, {set_on}")
    return dict(usd=dollars, rate=per_usd, set_on=set_on, source=source, used=Fraction(dollars) * per_usd)


def worth(sats, per_btc):
    return "" if per_btc is None else fixed(Fraction(sats, 10**8) * per_btc, 2)


def in_chain_order(transactions):
    by_id, done = {tx["txid"]: tx for tx in transactions}, {}

    def visit(tx):
        for coin in tx["inputs"]:
            if coin["txid"] in by_id and coin["txid"] not in done:
                visit(by_id[coin["txid"]])
        done.setdefault(tx["txid"], tx)

    for tx in sorted(transactions, key=lambda tx: (tx["height"], tx["txid"])):
        visit(tx)
    return done.values()


def acquire(tx, owner, sats, sequence):
    entered = WALLETS[owner]["notes"]["realCosts"].get(tx["txid"])
    lot = dict(txid=tx["txid"], sats=sats, sequence=sequence)
    if not entered:
        quote = price(tx["time"]) or dict(used=None, source="")
        return dict(lot, time=tx["time"], price=quote["used"], basis="market", source=quote["source"])
    day = date(1970, 1, 1) + timedelta(entered["day"])
    per_btc = Fraction(entered["amount"]) * 10**8 / sats
    source = f"Entered as {entered['amount']} {entered['fiatCode']}"
    if entered["fiatCode"] != CODE:
        source += ", at that day's exchange rate"
        paid_in, wanted = rate(day, entered["fiatCode"])[0], rate(day, CODE)[0]
        per_btc = per_btc / paid_in * wanted if paid_in and wanted else None
    return dict(lot, time=entered["day"] * 86400, price=per_btc, basis="entered", source=source)


lots = {owner: [] for owner in WALLETS}
standard, gains, balance, receipts = [], [], 0, itertools.count()


def oldest(owner, sats):
    lots[owner].sort(key=lambda lot: (lot["time"], lot["sequence"]))
    taken = []
    while sats:
        first = lots[owner][0]
        while lots[owner][1:] and lots[owner][1]["sequence"] == first["sequence"]:
            first["sats"] += lots[owner].pop(1)["sats"]
        part = min(sats, first["sats"])
        taken.append(dict(first, sats=part))
        first["sats"] -= part
        sats -= part
        if not first["sats"]:
            lots[owner].pop(0)
    return taken


def dispose(tx, owner, kind, sats):
    quote = price(tx["time"])
    for lot in oldest(owner, sats):
        proceeds, cost = worth(lot["sats"], quote and quote["used"]), worth(lot["sats"], lot["price"])
        held = (moment(tx["time"]).date() - moment(lot["time"]).date()).days
        gains.append([
            stamp(lot["time"]), stamp(tx["time"]), text(owner), kind, btc(lot["sats"]), proceeds, cost,
            f"{Decimal(proceeds) - Decimal(cost):f}" if proceeds and cost else "",
            str(max(held, 0)), lot["basis"],
            "" if lot["price"] is None else trimmed(lot["price"], 8), lot["source"],
            trimmed(quote["used"], 8) if quote else "", quote["source"] if quote else "",
            lot["txid"], tx["txid"], label(owner, tx["txid"]),
        ])


for tx in in_chain_order(given["transactions"]):
    def total(side, owner):
        return sum(coin["sats"] for coin in tx[side] if coin["owner"] == owner)

    touched = [owner for owner in WALLETS if total("inputs", owner) or total("outputs", owner)]
    net = {owner: total("outputs", owner) - total("inputs", owner) for owner in touched}
    fee = 0 if total("inputs", None) else -sum(net.values()) - total("outputs", None)
    owed = {owner: sats for owner, sats in net.items() if sats > 0}
    payers = sorted((owner for owner in touched if net[owner] < 0), key=net.get)
    elsewhere = any(tx["txid"] in WALLETS[owner]["notes"]["ownAccount"] for owner in payers)
    sides, fees = {owner: [] for owner in touched}, dict.fromkeys(touched, 0)

    for payer in payers:
        fees[payer] = min(fee, -net[payer])
        fee -= fees[payer]
        left = -net[payer] - fees[payer]
        for payee in owed:
            moved = min(left, owed[payee])
            if moved:
                sides[payer].append(("transfer_out", moved))
                sides[payee].append(("transfer_in", moved))
                lots[payee] += oldest(payer, moved)
                owed[payee] -= moved
                left -= moved
        if left:
            sides[payer].append(("transfer_out" if elsewhere else "send", left))
            oldest(payer, left) if elsewhere else dispose(tx, payer, "send", left)
        dispose(tx, payer, "fee", fees[payer])
    for payee, sats in owed.items():
        if sats:
            sides[payee].append(("receive", sats))
            lots[payee].append(acquire(tx, payee, sats, next(receipts)))

    quote = price(tx["time"])
    for owner in sorted(touched, key=lambda owner: (net[owner] > 0) - (net[owner] < 0)):
        rows = sides[owner] or [("self_transfer", 0)]
        for at, (kind, sats) in enumerate(rows, 1):
            paid = fees[owner] if at == len(rows) else 0
            change = sats if kind in ("receive", "transfer_in") else -sats - paid
            balance += change
            fiat = [""] * 8 if not quote else [
                worth(sats, quote["used"]), worth(paid, quote["used"]), quote["usd"],
                trimmed(quote["rate"], 12), trimmed(quote["used"], 8), "Test", quote["set_on"], "Test",
            ]
            standard.append([
                stamp(tx["time"]), tx["txid"], text(owner), kind, btc(sats), btc(paid), btc(change),
                btc(balance), *fiat, str(tx["height"]), label(owner, tx["txid"]),
            ])

result = {"differences": []}
for name, expected in (("standard", standard), ("gains", gains)):
    header, *rows = csv.reader(io.StringIO(given[name], newline=""), strict=True)
    result[name] = len(rows)
    for number, (row, wanted) in enumerate(zip(rows, expected, strict=True), 2):
        for column, cell, value in zip(header, row, wanted, strict=True):
            if cell != value:
                result["differences"].append(f"{name} row {number}, {column}: {cell!r}, not {value!r}")
print(json.dumps(dict(result, differences=result["differences"][:10])))
