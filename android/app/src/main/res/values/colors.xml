<resources>
    <color name="brand">#6759EF</color>
</resources>
