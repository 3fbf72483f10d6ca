package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// ScanUUID returns the destination of pgx's Scan for target. Given a *uuid.UUID itself, pgx formats
// the value as text and parses it again.
func ScanUUID(target *uuid.UUID) any { return (*[16]byte)(target) }

// ScanNullableUUID is ScanUUID for a column that can be NULL.
func ScanNullableUUID(target **uuid.UUID) any { return nullableUUID{target} }

type nullableUUID struct{ target **uuid.UUID }

// ScanUUID implements pgtype.UUIDScanner.
func (n nullableUUID) ScanUUID(value pgtype.UUID) error {
	*n.target = nil
	if value.Valid {
		*n.target = new(uuid.UUID(value.Bytes))
	}
	return nil
}
