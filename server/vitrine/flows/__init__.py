"""Operations that write to several domains or call a gateway."""
